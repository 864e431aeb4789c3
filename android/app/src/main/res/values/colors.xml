<resources>
    <color name="brand_background">#111315</color>
    <color name="accent">#B93C0B</color>
</resources>
