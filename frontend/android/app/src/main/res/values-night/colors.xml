<resources>
    <color name="accent">#F2938A</color>
    <color name="window_background">#0E0C0C</color>
</resources>
