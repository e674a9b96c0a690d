<resources>
    <string name="app_name" translatable="false">Local Item Sharing</string>
</resources>
