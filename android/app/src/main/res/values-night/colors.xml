<resources>
    <color name="accent">#A5A9FF</color>
    <color name="background">#08080E</color>
</resources>
