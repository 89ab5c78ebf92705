<resources>
    <color name="brand">#17406D</color>
    <color name="accent">#17406D</color>
    <color name="background">#FBF9F5</color>
</resources>
