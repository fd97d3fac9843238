<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#7AB6B3</color>
    <color name="window_background">#141312</color>
</resources>
