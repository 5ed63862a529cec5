<resources>
    <color name="accent">#FF9DBB</color>
    <color name="launch_background">#17141F</color>
</resources>
