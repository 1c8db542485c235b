<resources>
    <color name="ic_launcher_background">#DB2061</color>
    <color name="primary">#DB2061</color>
    <color name="surface">#FFFFFF</color>
</resources>
