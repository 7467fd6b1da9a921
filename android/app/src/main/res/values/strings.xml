<resources>
    <string name="app_name">Marsa</string>
</resources>
