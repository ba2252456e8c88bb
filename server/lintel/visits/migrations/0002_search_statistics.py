from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("visits", "0001_initial")]

    # The planner chooses between the trigram index and the time index by a term's estimated
    # frequency. The default of 100 histogram buckets cannot tell 1% from 0.01%.
    operations = [
        migrations.RunSQL(
            "ALTER TABLE visits_visit ALTER COLUMN search_text SET STATISTICS 1000",
            reverse_sql="ALTER TABLE visits_visit ALTER COLUMN search_text SET STATISTICS -1",
        ),
    ]
