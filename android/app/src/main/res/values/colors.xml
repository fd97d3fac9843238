<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#00726C</color>
    <color name="accent">#00726C</color>
    <color name="window_background">#FFFFFF</color>
</resources>
