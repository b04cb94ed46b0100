<resources>
    <string name="app_name">Inkleaf</string>
</resources>
