<resources>
    <string name="app_name">Phonolith</string>
</resources>
