<resources>
    <string name="app_name">مرسى</string>
</resources>
