<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">月額合計</string>
    <string name="widget_small_description">サブスクの月額合計と次回の支払いを表示します。</string>
    <string name="widget_medium_name">今後の支払い</string>
    <string name="widget_medium_description">サブスクの月額合計と直近3件の支払いを表示します。</string>
    <string name="widget_open_app">Senteiを開くと合計が表示されます</string>

    <string name="widget_preview_title">月額合計</string>
    <string name="widget_preview_next_charge">次回・1月13日</string>
    <string name="widget_preview_footer">サブスク3件</string>
    <string name="widget_preview_name_1">動画</string>
    <string name="widget_preview_name_2">音楽</string>
    <string name="widget_preview_name_3">クラウド</string>
    <string name="widget_preview_date_1">1月13日</string>
    <string name="widget_preview_date_2">1月18日</string>
    <string name="widget_preview_date_3">1月25日</string>
</resources>
