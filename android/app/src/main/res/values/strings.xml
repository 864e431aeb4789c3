<resources>
    <string name="app_name">Fieldhouse</string>
</resources>
