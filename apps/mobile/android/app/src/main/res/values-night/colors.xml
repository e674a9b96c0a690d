<resources>
    <color name="ground">#000000</color>
</resources>
