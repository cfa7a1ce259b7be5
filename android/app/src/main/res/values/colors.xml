<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F5F7FA</color>
    <color name="accent">#5B21B6</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#1A1C2E</color>
    <color name="text_secondary">#344054</color>
    <color name="success">#046C4E</color>
    <color name="danger">#B91C1C</color>
    <color name="accent_wash">#E5DCF3</color>
</resources>
