<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4FD1C5</color>
    <color name="screen_background">#1C1C1E</color>
    <color name="card_background">#232326</color>
    <color name="text_primary">#F5F5F7</color>
    <color name="early_background">#E0B040</color>
    <color name="early_text">#2B1D00</color>
</resources>
