<resources>
    <color name="brand">#B8432A</color>
    <color name="accent">#B8432A</color>
    <color name="page">#F6F3F1</color>
</resources>
