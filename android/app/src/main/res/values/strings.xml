<resources>
    <string name="app_name">Sentei</string>
</resources>
