<resources>
    <color name="accent">#84BEF7</color>
    <color name="page">#040303</color>
</resources>
