<resources>
    <color name="accent">#A9C8F0</color>
    <color name="background">#0E1116</color>
</resources>
