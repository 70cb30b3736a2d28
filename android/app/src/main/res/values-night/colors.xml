<resources>
    <color name="background">#101412</color>
    <color name="primary">#5CC49D</color>
</resources>
