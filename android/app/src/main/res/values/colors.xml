<resources>
    <color name="accent">#BE2F66</color>
    <color name="launch_background">#FFF5F8</color>
</resources>
