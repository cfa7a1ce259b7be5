<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#12141F</color>
    <color name="accent">#B9A2FC</color>
    <color name="card">#222742</color>
    <color name="text">#F8FAFC</color>
    <color name="text_secondary">#CBD5E1</color>
    <color name="success">#34D399</color>
    <color name="danger">#FB7185</color>
    <color name="accent_wash">#3F2D79</color>
</resources>
