<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="logo_background">#007A74</color>
    <color name="accent">#007A74</color>
    <color name="screen_background">#FFFFFF</color>
    <color name="card_background">#FFFFFF</color>
    <color name="text_primary">#17171A</color>
    <color name="early_background">#FFCF4D</color>
    <color name="early_text">#3D2A00</color>
</resources>
