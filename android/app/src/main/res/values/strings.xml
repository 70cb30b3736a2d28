<resources>
    <string name="app_name" translatable="false">Shelfround</string>
</resources>
