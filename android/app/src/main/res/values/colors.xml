<resources>
    <color name="background">#F7F7F3</color>
    <color name="primary">#1C7455</color>
    <color name="icon_background">#1C7455</color>
</resources>
