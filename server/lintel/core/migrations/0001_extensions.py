from django.contrib.postgres import operations as postgres_operations
from django.db import migrations


class Migration(migrations.Migration):
    run_before = [("sites", "0001_initial")]

    operations = [
        postgres_operations.BtreeGistExtension(),
        postgres_operations.TrigramExtension(),
        postgres_operations.UnaccentExtension(),
        postgres_operations.CreateCollation("natural_order", "und-u-kn-true", provider="icu"),
    ]
