// Stands for the stylesheet, which only Metro compiles.
