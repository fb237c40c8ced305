<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="alarm_channel_name">Alarmes de serviço</string>
    <string name="widget_today_name">Hoje</string>
    <string name="widget_tomorrow_name">Amanhã</string>
    <string name="widget_today_description">A rotação de hoje, com a hora e o local de início.</string>
    <string name="widget_tomorrow_description">A rotação de amanhã, com a hora e o local de início.</string>
    <string name="widget_empty">Abra o Turnout para ver o seu serviço.</string>
    <string name="widget_preview_footer">Termina às 13:20</string>
</resources>
