import factory

from lintel.core.models import PendingMail


class PendingMailFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PendingMail

    recipient = "elena@example.com"
    language = "en"
    template_name = "units/mail/visitor_entry.txt"
    context = factory.Dict({"visitor_name": "Mateo Díaz"})
