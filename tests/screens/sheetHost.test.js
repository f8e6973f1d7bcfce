import { render, screen } from "@testing-library/react-native";
import SheetHost from "../../components/sheets/SheetHost";

test("the app keeps one native parent, whether or not a sheet hides it", () => {
    render(<SheetHost />);
    expect(screen.root).toHaveProp("collapsable", false);
});
