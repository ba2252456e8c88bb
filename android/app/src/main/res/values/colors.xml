<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#7248B3</color>
</resources>
