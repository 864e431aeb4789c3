<resources>
    <color name="accent">#FF8A57</color>
</resources>
