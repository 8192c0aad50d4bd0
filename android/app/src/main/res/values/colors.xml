<resources>
    <color name="background">#FFFFFF</color>
    <color name="brand">#CF4520</color>
</resources>
