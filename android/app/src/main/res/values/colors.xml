<resources>
    <color name="ic_launcher_background">#0E0E10</color>
</resources>
