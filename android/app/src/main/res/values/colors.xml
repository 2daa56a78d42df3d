<resources>
    <color name="asphalt">#16191D</color>
</resources>
