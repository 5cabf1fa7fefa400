<resources>
    <string name="app_name">Plotlantern</string>
</resources>
