<resources>
    <color name="launch_background">#0B0D12</color>
    <color name="logo_background">#0A46A6</color>
</resources>
