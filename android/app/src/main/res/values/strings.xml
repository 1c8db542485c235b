<resources>
    <string name="app_name">Linnet</string>
</resources>
