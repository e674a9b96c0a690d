<resources>
    <color name="brand">#0066D6</color>
    <color name="ground">#FFFFFF</color>
</resources>
