export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { card: 10, bar: 20, hero: 44, pill: 25 };

export const size = { touch: 44, control: 50, icon: 22, page: 560 };

export const shadow = {
    card: { boxShadow: "0px 2px 6px rgba(139, 46, 11, 0.13)" },
    raised: { boxShadow: "0px 3px 8px rgba(54, 54, 54, 0.25)" },
};
