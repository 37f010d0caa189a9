<resources>
    <string name="app_name">Splicebook</string>
</resources>
