<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/ledger_mark" />
    <monochrome android:drawable="@drawable/ledger_mark" />
</adaptive-icon>
