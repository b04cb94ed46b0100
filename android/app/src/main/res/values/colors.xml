<resources>
    <color name="bootsplash_background">#212121</color>
</resources>
