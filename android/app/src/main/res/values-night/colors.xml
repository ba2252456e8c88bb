<resources>
    <color name="page">#14111C</color>
    <color name="accent">#AC94F4</color>
</resources>
