<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="navy">#1A1A2E</color>
    <color name="deep_gold">#7A5A14</color>
</resources>
