<resources>
    <string name="app_name">Lerem</string>
</resources>
