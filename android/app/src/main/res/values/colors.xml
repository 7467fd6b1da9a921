<resources>
    <color name="brand">#F7941E</color>
    <color name="brand_text">#A84B00</color>
    <color name="ink">#2B2B2B</color>
</resources>
