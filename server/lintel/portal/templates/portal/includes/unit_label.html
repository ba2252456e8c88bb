{% load i18n %}{% blocktranslate with unit_label=unit.label %}Unit {{ unit_label }}{% endblocktranslate %}
