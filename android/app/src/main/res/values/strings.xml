<resources>
    <string name="app_name">Inkleaf</string>
    <string name="share_failed">Inkleaf couldn’t read what you shared.</string>
</resources>
