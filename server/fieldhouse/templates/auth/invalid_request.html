{% extends "auth/layout.html" %}

{% block title %}{{ _("Start from the app") }}{% endblock %}

{% block content %}
<p>{{ _("This sign-in link isn't valid. Open the Fieldhouse app and tap Sign in.") }}</p>
<a class="button" href="fieldhouse://">{{ _("Open the app") }}</a>
{% endblock %}
