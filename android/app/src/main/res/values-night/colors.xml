<resources>
    <color name="accent">#FFAE98</color>
    <color name="page">#181312</color>
</resources>
