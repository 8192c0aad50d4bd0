<resources>
    <color name="background">#0E0F11</color>
    <color name="brand">#FF8B5E</color>
</resources>
