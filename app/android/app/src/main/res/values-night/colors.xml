<resources>
    <color name="ground">#121212</color>
</resources>
