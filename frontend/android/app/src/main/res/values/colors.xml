<resources>
    <color name="accent">#9C2723</color>
    <color name="launcher_background">#A32A26</color>
    <color name="window_background">#F7F2EA</color>
</resources>
