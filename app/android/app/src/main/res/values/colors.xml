<resources>
    <color name="brand">#1976d2</color>
    <color name="ground">#f5f5f5</color>
</resources>
