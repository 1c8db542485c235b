<resources>
    <color name="ic_launcher_background">#DB2061</color>
    <color name="primary">#FF4E8C</color>
    <color name="surface">#111111</color>
</resources>
