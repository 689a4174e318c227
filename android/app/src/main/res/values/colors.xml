<resources>
    <color name="accent">#4A4FE0</color>
    <color name="background">#FFFFFF</color>
    <color name="logo_background">#12122B</color>
</resources>
