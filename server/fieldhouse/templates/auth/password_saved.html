{% extends "auth/layout.html" %}

{% block title %}{{ _("Password saved") }}{% endblock %}

{% block content %}
<p>{{ _("Open the Fieldhouse app on your phone and sign in as {email}.", email=email) }}</p>
<a class="button" href="fieldhouse://">{{ _("Open the app") }}</a>
{% endblock %}
